import type { AccentName } from '../../../consts/palette';
import type { ReadinessStatus } from '../../../domain/readiness';

export const STATUS_ACCENTS: Record<ReadinessStatus, AccentName> = {
  ready: 'green',
  notReady: 'orange',
  notEnoughData: 'gray',
};
