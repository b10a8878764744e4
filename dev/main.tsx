import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createAppStore} from '../src/redux/store';
import {createBrowserServices} from './browser/services';
import {DevPanel} from './panel/DevPanel';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element;
}

// A phone has the font before the first frame. A late font shifts the layout.
await document.fonts.load('1em Ionicons');

const services = createBrowserServices();
createRoot(getElement('app')).render(
  <App services={services} store={createAppStore(services)} />,
);
createRoot(getElement('panel')).render(<DevPanel />);
