import { customType } from 'drizzle-orm/pg-core';

/** A moment, read and written as the ISO 8601 string that the API uses. */
export const time = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
