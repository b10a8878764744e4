import type {Page} from '@playwright/test';
import {saveRecords} from '../../src/storage/records';
import type {Collection} from '../../src/storage/records';
import {createMemoryKeyValueStore} from '../stubs/memoryKeyValueStore';

/** A same-origin URL that does not start the app. */
export const INERT_PAGE_URL = '/sample-imagery/0/0/0.jpg';

/** Writes records to the browser's store. The app reads them at its next start. */
export async function seedRecords<Data>(
  page: Page,
  collection: Collection<Data>,
  records: Data[],
): Promise<void> {
  const store = createMemoryKeyValueStore();
  await saveRecords(store, collection, records);
  const values = await store.getMany(await store.getAllKeys());

  await page.evaluate(
    json =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('cornerpost-records');
        request.onupgradeneeded = () =>
          request.result.createObjectStore('records');
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'records',
            'readwrite',
          );
          for (const [key, value] of Object.entries(JSON.parse(json))) {
            transaction.objectStore('records').put(value, key);
          }
          transaction.oncomplete = () => resolve(null);
          transaction.onerror = reject;
        };
      }),
    JSON.stringify(values),
  );
}
