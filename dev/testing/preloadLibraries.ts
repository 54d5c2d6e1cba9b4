// Reanimated schedules its setup when it loads. Loaded inside a test, it would do so on a fake timer, which the next test discards.
import 'react-native-reanimated';
