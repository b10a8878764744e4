import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createBrowserServices} from './browser/services';
import {DevPanel} from './panel/DevPanel';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element;
}

createRoot(getElement('app')).render(
  <App services={createBrowserServices()} />,
);
createRoot(getElement('panel')).render(<DevPanel />);
