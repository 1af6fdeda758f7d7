export { stopProcesses as default } from '@/dev/runner/processes';
