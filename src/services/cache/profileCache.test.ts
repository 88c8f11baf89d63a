import { MemoryStorage } from '../../../tests/support/MemoryStorage';
import { pendingReadsOptions } from '../notices/pendingReads';
import { openProfileCache } from './profileCache';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('stores a pending notice read within the throttle interval of the previous write', async () => {
  const storage = new MemoryStorage();
  const { queryClient } = await openProfileCache({}, storage, 'student');
  queryClient.getQueryCache().build(queryClient, pendingReadsOptions);
  await jest.advanceTimersByTimeAsync(10);

  queryClient.setQueryData(pendingReadsOptions.queryKey, [{ id: 'student_notice' }]);
  await jest.advanceTimersByTimeAsync(10);

  expect(storage.getContents()).toContain('student_notice');
});
