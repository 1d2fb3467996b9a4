import { array, object, string } from 'yup';
import { dataSourceSchema, type SubjectCheck } from '../datasetCheck';
import { CREDITS_FILE } from './import';

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  [CREDITS_FILE]: object({
    title: string().required(),
    sources: array(dataSourceSchema).required(),
  }),
};
