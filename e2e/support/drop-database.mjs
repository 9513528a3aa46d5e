import { dropDatabase } from '../../server/dev/local-database.ts';

// Removes the previous run's accounts and clock offset. The dev server creates
// and migrates the database again.
await dropDatabase(process.argv[2]);
