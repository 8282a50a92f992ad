import { alert, toast } from 'burnt';
import { showToast } from './feedback';

test.each([
  ['a short text in a toast', 'Saved', toast],
  ['a sentence in the overlay that wraps', 'The server cannot be reached. Check your connection.', alert],
])('shows %s', (_title, text, expectedFunction) => {
  showToast(text);

  expect(expectedFunction).toHaveBeenCalledWith(expect.objectContaining({ title: text }));
});
