import type en from '../en/photos';

export default {} satisfies typeof en;
