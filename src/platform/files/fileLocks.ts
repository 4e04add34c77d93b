import { createInMemoryFileLocks, type FileLocks } from '@/core/files/fileLocks';

export const fileLocks: FileLocks = createInMemoryFileLocks();
