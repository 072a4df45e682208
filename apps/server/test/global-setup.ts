import { createDatabaseTemplate } from './database-template';

export default createDatabaseTemplate;
