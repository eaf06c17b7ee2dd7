import { createElement, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { A2lCylinderFigure } from './A2lCylinderFigure';
import { A2lMitigationFigure } from './A2lMitigationFigure';
import { ChillerPurgeUnitFigure } from './ChillerPurgeUnitFigure';
import { ChlorineCycleFigure } from './ChlorineCycleFigure';
import { GaugeManifoldFigure } from './GaugeManifoldFigure';
import { LeakRepairTimelineFigure } from './LeakRepairTimelineFigure';
import { PassiveRecoveryFigure } from './PassiveRecoveryFigure';
import { PhaseoutTimelineFigure } from './PhaseoutTimelineFigure';
import { PiercingValveFigure } from './PiercingValveFigure';
import { PressureVacuumScalesFigure } from './PressureVacuumScalesFigure';
import { PushPullRecoveryFigure } from './PushPullRecoveryFigure';
import { RecoveryCylinderFigure } from './RecoveryCylinderFigure';
import { RefrigerationCycleFigure } from './RefrigerationCycleFigure';
import { SafetyClassGridFigure } from './SafetyClassGridFigure';
import { TemperatureGlideFigure } from './TemperatureGlideFigure';
import { VacuumDecayFigure } from './VacuumDecayFigure';
import { VaporRecoveryFigure } from './VaporRecoveryFigure';

const COMPONENTS_BY_ID = new Map<string, ComponentType>([
  ['a2l-cylinder', A2lCylinderFigure],
  ['a2l-mitigation', A2lMitigationFigure],
  ['chiller-purge-unit', ChillerPurgeUnitFigure],
  ['chlorine-cycle', ChlorineCycleFigure],
  ['gauge-manifold', GaugeManifoldFigure],
  ['leak-repair-timeline', LeakRepairTimelineFigure],
  ['passive-recovery', PassiveRecoveryFigure],
  ['phaseout-timeline', PhaseoutTimelineFigure],
  ['piercing-valve', PiercingValveFigure],
  ['pressure-vacuum-scales', PressureVacuumScalesFigure],
  ['push-pull-recovery', PushPullRecoveryFigure],
  ['recovery-cylinder', RecoveryCylinderFigure],
  ['refrigeration-cycle', RefrigerationCycleFigure],
  ['safety-class-grid', SafetyClassGridFigure],
  ['temperature-glide', TemperatureGlideFigure],
  ['vacuum-decay', VacuumDecayFigure],
  ['vapor-recovery', VaporRecoveryFigure],
]);

type FigureProps = { figureId: string; description: string };

/** A lesson figure, exposed as one image named `description`. Null for an unknown `figureId`. */
export function Figure({ figureId, description }: FigureProps): ReactElement | null {
  const component = COMPONENTS_BY_ID.get(figureId);
  if (!component) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      accessibilityLanguage="en-US"
      style={styles.figure}
    >
      {createElement(component)}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center', maxWidth: 520, width: '100%' },
});
