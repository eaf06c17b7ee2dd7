import type { ReactElement } from 'react';

import { Canvas } from './parts/Canvas';
import { Label } from './parts/Label';
import { Leader } from './parts/Leader';
import { RecoveryCylinder } from './parts/RecoveryCylinder';
import { ValueLabel } from './parts/ValueLabel';

export function RecoveryCylinderFigure(): ReactElement {
  return (
    <Canvas height={254}>
      <RecoveryCylinder x={156} y={28} scale={2} />

      <Label x={80} y={32} anchor="end" title="Liquid valve" />
      <Leader points="85,28 120,28" />
      <Label x={80} y={80} anchor="end" title="Yellow top" />
      <Leader points="85,76 109,76" />
      <Label x={80} y={118} anchor="end" title="Gray body" />
      <Leader points="85,114 109,114" />
      <Label x={80} y={160} anchor="end" title="Dip tube" text={'Reaches\nthe liquid'} />
      <Leader points="85,156 136,156" />

      <Label x={232} y={32} anchor="start" title="Vapor valve" />
      <Leader points="227,28 192,28" />
      <Label x={232} y={60} anchor="start" title="Vapor space" text={'Room to\nexpand'} />
      <Leader points="227,56 220,56 204,72 172,72" />
      <ValueLabel x={250} y={128} value="80%" accent="blue" />
      <Label x={232} y={144} anchor="start" text={'full at most,\nby weight'} />
      <Leader points="227,122 207,122 172,87" />
      <Label x={242} y={222} anchor="start" title="Scale" text={'Weigh as\nyou fill'} />
      <Leader points="237,218 226,218 212,232" />
    </Canvas>
  );
}
