export { GuidanceBar } from './components/GuidanceBar';
export { useGuidanceReset } from './hooks/useGuidanceReset';
export { GuidanceScreen } from './screens/GuidanceScreen';
export { connectGuidance } from './session/connectGuidance';
