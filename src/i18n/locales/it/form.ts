import type en from '../en/form';

export default {} satisfies typeof en;
