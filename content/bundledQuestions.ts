import coreCylindersShipping from './questions/core-cylinders-shipping.json';
import coreEvacuation from './questions/core-evacuation.json';
import coreFlammableRefrigerants from './questions/core-flammable-refrigerants.json';
import coreLawsTreaty from './questions/core-laws-treaty.json';
import coreOzoneClimate from './questions/core-ozone-climate.json';
import coreProgramRules from './questions/core-program-rules.json';
import coreRecovery from './questions/core-recovery.json';
import coreRefrigerantsOils from './questions/core-refrigerants-oils.json';
import coreRefrigerationBasics from './questions/core-refrigeration-basics.json';
import coreSafety from './questions/core-safety.json';
import t1Disposal from './questions/t1-disposal.json';
import t1RecoveryRequirements from './questions/t1-recovery-requirements.json';
import t1RecoveryTechniques from './questions/t1-recovery-techniques.json';
import t1Safety from './questions/t1-safety.json';
import t1SmallAppliances from './questions/t1-small-appliances.json';
import t2LeakDetection from './questions/t2-leak-detection.json';
import t2LeakRepair from './questions/t2-leak-repair.json';
import t2RecoveryRequirements from './questions/t2-recovery-requirements.json';
import t2RecoveryTechniques from './questions/t2-recovery-techniques.json';
import t2Safety from './questions/t2-safety.json';
import t2Systems from './questions/t2-systems.json';
import t3Chillers from './questions/t3-chillers.json';
import t3LeakDetection from './questions/t3-leak-detection.json';
import t3LeakRepair from './questions/t3-leak-repair.json';
import t3RecoveryCharging from './questions/t3-recovery-charging.json';
import t3RecoveryRequirements from './questions/t3-recovery-requirements.json';
import t3Safety from './questions/t3-safety.json';

/** In the order of units.json. */
export const bundledQuestions: unknown[] = [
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
