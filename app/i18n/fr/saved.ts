import type en from '../en/saved';

export default {} satisfies typeof en;
