import type en from '../en/paywall';

export default {} satisfies typeof en;
