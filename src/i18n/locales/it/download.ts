import type en from '../en/download';

export default {} satisfies typeof en;
