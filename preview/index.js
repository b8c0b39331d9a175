import { createRoot } from 'react-dom/client';
import Page from './tray/Page';
import { workbench } from './workbench';

// For the browser tests and the console.
window.workbench = workbench;

// With `?off` the app waits, so that a test can set the phone up first.
if (!new URLSearchParams(window.location.search).has('off')) {
  workbench.phone.foreground();
}

createRoot(document.getElementById('root')).render(<Page />);
