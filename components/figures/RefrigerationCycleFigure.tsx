import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Arrow } from './parts/Arrow';
import { Canvas } from './parts/Canvas';
import { Coil } from './parts/Coil';
import { Compressor } from './parts/Compressor';
import { Hose } from './parts/Hose';
import { Label } from './parts/Label';
import { Panel } from './parts/Panel';
import { Shape } from './parts/Shape';
import { usePalette } from '../../hooks/usePalette';

export function RefrigerationCycleFigure(): ReactElement {
  const { outline } = usePalette();

  return (
    <Canvas height={260}>
      <Panel x={0} y={0} width={320} height={114} accent="red" />
      <Panel x={0} y={146} width={320} height={114} accent="blue" />
      <Label x={12} y={21} anchor="start" title="High side" accent="red" />
      <Label x={12} y={248} anchor="start" title="Low side" accent="blue" />

      <Hose points="292,110 292,54 208,54" accent="red" arrowIndexes={[1]} isVapor />
      <Hose points="112,54 28,54 28,114" accent="red" arrowIndexes={[0]} />
      <Hose points="28,146 28,206 112,206" accent="blue" arrowIndexes={[1]} />
      <Hose points="208,206 292,206 292,152" accent="blue" arrowIndexes={[0]} isVapor />
      <Label x={39} y={80} anchor="start" text={'Subcooled\nliquid'} />
      <Label x={281} y={80} anchor="end" text={'Hot\nvapor'} />
      <Label x={39} y={174} anchor="start" text={'Cold liquid\nand vapor'} />
      <Label x={281} y={174} anchor="end" text={'Superheated\nvapor'} />

      <Coil x={160} y={54} accent="red" />
      <Label x={160} y={91} title="Condenser" />
      <Coil x={160} y={206} accent="blue" />
      <Label x={160} y={177} title="Evaporator" />
      <Compressor x={292} y={130} />
      <Label x={262} y={134} anchor="end" title="Compressor" />
      <Shape d="M15 113H41L15 147H41Z" fill={outline} />
      <Label x={46} y={134} anchor="start" title="Metering device" />

      {[144, 160, 176].map(x => (
        <G key={x}>
          <Arrow points={`${x},28 ${x},13`} accent="orange" />
          <Arrow points={`${x},251 ${x},236`} accent="orange" />
        </G>
      ))}
      <Label x={188} y={23} anchor="start" title="Heat out" accent="orange" />
      <Label x={188} y={247} anchor="start" title="Heat in" accent="orange" />
    </Canvas>
  );
}
