export * from '@/core/database/rowSchemas';
