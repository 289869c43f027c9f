import type en from '../en/relations';

export default {} satisfies typeof en;
