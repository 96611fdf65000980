import '../../global.css';
import './preview.css';

import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {configureApi} from '../../src/api/client';
import {createPreviewAdapters} from './createPreviewAdapters';
import {API_URL} from './serverUrls';

configureApi(API_URL);

createRoot(document.getElementById('root')!).render(
  <App adapters={createPreviewAdapters()} />,
);
