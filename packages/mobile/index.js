// The phone's entry point: passes the real platform services to the app.
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { NativeRoot } from './src/NativeRoot';

AppRegistry.registerComponent(name, () => NativeRoot);
