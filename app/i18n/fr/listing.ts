import type en from '../en/listing';

export default {} satisfies typeof en;
