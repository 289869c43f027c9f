import type en from '../en/conflicts';

export default {} satisfies typeof en;
