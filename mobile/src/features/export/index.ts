export { ExportRow } from './ExportRow';
