import { generateNativeProjects } from './nativeProjects';
import { androidFaults, iosFaults } from './nativeRules';
import { report } from './report';

const projects = generateNativeProjects();
report('The iOS project', iosFaults(projects));
report('The Android project', androidFaults(projects));
