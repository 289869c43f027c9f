import type en from '../en/map';

export default {} satisfies typeof en;
