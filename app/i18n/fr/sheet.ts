import type en from '../en/sheet';

export default {} satisfies typeof en;
