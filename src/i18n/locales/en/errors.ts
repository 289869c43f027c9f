export default {
  unknown: 'Something went wrong. Try again.',
  network: 'The server could not be reached. Check your connection.',
};
