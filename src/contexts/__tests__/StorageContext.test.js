import { useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestStorage } from '../../../testing/createTestStorage';
import { StorageProvider } from '../StorageContext';

test('reloads a query whose first load overlapped a transaction', async () => {
  const storage = await createTestStorage();
  let finishFirstLoad;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstLoad = resolve)))
    .mockResolvedValue('after the transaction');
  const { result } = renderHook(() => useQuery({ queryKey: ['value'], queryFn }).data, {
    wrapper: ({ children }) => <StorageProvider storage={storage}>{children}</StorageProvider>,
  });

  await act(() => storage.database.runTransaction(async () => {}));
  await act(async () => finishFirstLoad('before the transaction'));

  await waitFor(() => expect(result.current).toBe('after the transaction'));
});
