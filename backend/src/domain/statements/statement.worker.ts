import { parentPort, workerData } from 'node:worker_threads';
import { composeDocument } from './document/compose';
import type { RenderTask } from './download';

const { statement, format, language } = workerData as RenderTask;
const { render, MOST_ROWS } = await (format === 'pdf'
  ? import('./document/pdf')
  : import('./document/workbook'));
parentPort?.postMessage(await render(composeDocument(statement, language, MOST_ROWS)));
