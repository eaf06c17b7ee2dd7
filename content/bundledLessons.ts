import coreCylindersShipping from './lessons/core-cylinders-shipping.json';
import coreEvacuation from './lessons/core-evacuation.json';
import coreFlammableRefrigerants from './lessons/core-flammable-refrigerants.json';
import coreLawsTreaty from './lessons/core-laws-treaty.json';
import coreOzoneClimate from './lessons/core-ozone-climate.json';
import coreProgramRules from './lessons/core-program-rules.json';
import coreRecovery from './lessons/core-recovery.json';
import coreRefrigerantsOils from './lessons/core-refrigerants-oils.json';
import coreRefrigerationBasics from './lessons/core-refrigeration-basics.json';
import coreSafety from './lessons/core-safety.json';
import t1Disposal from './lessons/t1-disposal.json';
import t1RecoveryRequirements from './lessons/t1-recovery-requirements.json';
import t1RecoveryTechniques from './lessons/t1-recovery-techniques.json';
import t1Safety from './lessons/t1-safety.json';
import t1SmallAppliances from './lessons/t1-small-appliances.json';
import t2LeakDetection from './lessons/t2-leak-detection.json';
import t2LeakRepair from './lessons/t2-leak-repair.json';
import t2RecoveryRequirements from './lessons/t2-recovery-requirements.json';
import t2RecoveryTechniques from './lessons/t2-recovery-techniques.json';
import t2Safety from './lessons/t2-safety.json';
import t2Systems from './lessons/t2-systems.json';
import t3Chillers from './lessons/t3-chillers.json';
import t3LeakDetection from './lessons/t3-leak-detection.json';
import t3LeakRepair from './lessons/t3-leak-repair.json';
import t3RecoveryCharging from './lessons/t3-recovery-charging.json';
import t3RecoveryRequirements from './lessons/t3-recovery-requirements.json';
import t3Safety from './lessons/t3-safety.json';
import type { Lesson } from '../domain/types/content';

/** In the order of units.json. */
export const bundledLessons: Lesson[] = [
  ...coreOzoneClimate,
  ...coreLawsTreaty,
  ...coreProgramRules,
  ...coreRefrigerationBasics,
  ...coreRefrigerantsOils,
  ...coreFlammableRefrigerants,
  ...coreRecovery,
  ...coreEvacuation,
  ...coreSafety,
  ...coreCylindersShipping,
  ...t1SmallAppliances,
  ...t1RecoveryRequirements,
  ...t1RecoveryTechniques,
  ...t1Safety,
  ...t1Disposal,
  ...t2Systems,
  ...t2LeakDetection,
  ...t2LeakRepair,
  ...t2RecoveryTechniques,
  ...t2RecoveryRequirements,
  ...t2Safety,
  ...t3Chillers,
  ...t3LeakDetection,
  ...t3LeakRepair,
  ...t3RecoveryCharging,
  ...t3RecoveryRequirements,
  ...t3Safety,
];
