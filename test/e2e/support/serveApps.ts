import { exportApp } from '../../../scripts/web/exportApp';
import { serveWebExport } from '../../../scripts/web/staticServer';
import { API_URL, PORTS } from './addresses';

const options = { platform: 'web', outputName: 'e2e', apiUrl: API_URL } as const;

// Playwright waits for the production app, so it starts last.
serveWebExport(exportApp({ ...options, project: 'dev' }), PORTS.devApp);
serveWebExport(exportApp({ ...options, project: '.' }), PORTS.productionApp);
