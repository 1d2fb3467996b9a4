import { object, type InferType } from 'yup';
import { createEnumField, textField } from './schemaFields';

export const moneyPlanSchema = object({
  cashAmount: textField,
  simChoice: createEnumField(['eSIM', 'roaming', 'localSIM', 'undecided']),
});
export type MoneyPlan = InferType<typeof moneyPlanSchema>;

export const EMPTY_MONEY_PLAN: MoneyPlan = { cashAmount: '', simChoice: 'undecided' };
