import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createPhoneServices} from './app/services';
import {deleteTemporaryFiles} from './app/services/temporaryFiles';
import {createAppStore} from './src/redux/store';

const services = createPhoneServices();
// Android remounts PhoneApp for each new activity, while background work continues.
const store = createAppStore(services);

function PhoneApp() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
// BackgroundTaskModule.kt starts and finishes this task, so it never settles here.
AppRegistry.registerHeadlessTask(
  'KeepTimersRunning',
  () => () => new Promise(() => {}),
);

// The next launch retries whatever cannot be deleted now.
deleteTemporaryFiles(new Date()).catch(() => {});
