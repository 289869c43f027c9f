import type en from '../en/objects';

export default {} satisfies typeof en;
