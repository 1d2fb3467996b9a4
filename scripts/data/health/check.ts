import { array, boolean, object } from 'yup';
import { createEnumField } from '../../../src/model/schemaFields';
import { CERTIFICATE_SCOPES } from '../../../src/reference/health/yellowFever';
import { countryCodeField, type SubjectCheck } from '../datasetCheck';
import { advicePageField } from './advice';

export const recordSchemas: SubjectCheck['recordSchemas'] = {
  'health/yellowFever.json': object({
    country: countryCodeField,
    scope: createEnumField(CERTIFICATE_SCOPES),
    hasRisk: boolean(),
    countsTransit: boolean(),
    namedCountries: array(countryCodeField),
    uncertainCountries: array(countryCodeField),
    page: advicePageField,
  }),
};
