// Navigation's companion must be loaded before anything renders.
import 'react-native-gesture-handler';
