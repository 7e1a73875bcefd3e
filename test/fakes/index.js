export {
  createFakeServices,
  createSubtopicProgress,
  encodeRecords,
  FAKE_START_TIME,
  readStoredRecord,
} from './createFakeServices';
export { createFakeStorage } from './createFakeStorage';
