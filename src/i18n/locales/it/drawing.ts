import type en from '../en/drawing';

export default {} satisfies typeof en;
