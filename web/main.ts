import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/navigation/App';

AppRegistry.registerComponent(name, () => App);
// react-native-web takes the root element where the phone's types expect a view tag.
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') } as never);
