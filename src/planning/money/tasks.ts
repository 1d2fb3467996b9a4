import type { Profile } from '../../model/profile';
import type { TaskDraft } from '../../model/task';
import type { Trip } from '../../model/trip';
import { findPayment } from '../../reference/money/customs';
import { formatCountryList, getCountryNameInSentence } from '../../reference/places/countries';
import type { PlanContext } from '../context';
import { describeCashPlan } from './cashPlan';
import { listForeignCountries } from './currencies';
import { describePayment } from './customs';
import { isRoamingIncluded, planSim } from './simPlan';

function formatForeignCountries(trip: Trip, profile: Profile): string {
  return formatCountryList(listForeignCountries(trip, profile));
}

function createTask(name: string, fields: Omit<TaskDraft, 'id'>): TaskDraft {
  return { id: `money:${name}`, section: 'Money', ...fields };
}

function listCardTasks(countries: string): TaskDraft[] {
  return [
    createTask('backupCard', {
      milestone: 'd30',
      title: 'Get a backup card ready',
      reason:
        'One from another bank, carried apart, still works if your main card is lost or blocked.',
      inputs: '',
    }),
    createTask('bank', {
      milestone: 'd14',
      title: 'Tell your bank that you are travelling',
      reason: `Payments in ${countries} can trigger a fraud block. Check its fees abroad too.`,
      inputs: countries,
    }),
  ];
}

/** Prefers a country where foreign cards fail. A country that the data lacks may need cash too. */
function findCashCountry(countries: string[]): string | undefined {
  return (
    countries.find((code) => findPayment(code)?.habit === 'cashOnly') ??
    countries.find((code) => findPayment(code)?.habit !== 'cards')
  );
}

function listCashTasks(trip: Trip, profile: Profile): TaskDraft[] {
  const country = findCashCountry(listForeignCountries(trip, profile));
  const cashPlan = describeCashPlan(trip, profile);
  if (!country && !cashPlan) return [];
  const advice =
    country && findPayment(country) ? describePayment(country) : 'Cards may not work everywhere.';
  return [
    createTask('cash', {
      milestone: 'd3',
      title: `Sort out cash for ${country ? getCountryNameInSentence(country) : 'the trip'}`,
      reason: cashPlan ? `Your plan is ${cashPlan.total}.` : advice,
      inputs: formatForeignCountries(trip, profile),
    }),
  ];
}

export function listPaymentTasks(trip: Trip, { profile }: PlanContext): TaskDraft[] {
  const countries = formatForeignCountries(trip, profile);
  return [...(countries ? listCardTasks(countries) : []), ...listCashTasks(trip, profile)];
}

export function listSimTasks(trip: Trip, context: PlanContext): TaskDraft[] {
  const simPlan = planSim(trip, context);
  if (!simPlan) return [];
  const countries = formatForeignCountries(trip, context.profile);
  switch (trip.money.simChoice) {
    case 'eSIM':
      return [
        createTask('installEsim', {
          milestone: 'd3',
          title: 'Buy and install your eSIM',
          reason: `It needs Wi-Fi and an unlocked phone that takes eSIMs. Allow about ${simPlan.dataGb} GB.`,
          inputs: countries,
        }),
        createTask('activateEsim', {
          milestone: 'arrival',
          title: 'Switch mobile data to your eSIM',
          reason: 'Leave data roaming off on your home line, or it may still be charged.',
          inputs: '',
        }),
      ];
    case 'localSIM':
      return [
        createTask('unlockPhone', {
          milestone: 'd14',
          title: 'Check that your phone is unlocked',
          reason: 'A locked phone refuses a local SIM, and unlocking it can take days.',
          inputs: '',
        }),
        createTask('buyLocalSim', {
          milestone: 'arrival',
          title: 'Buy a local SIM',
          reason: `Allow about ${simPlan.dataGb} GB. Take your passport, as many countries register buyers.`,
          inputs: '',
        }),
      ];
    case 'roaming':
      return [
        createTask('roaming', {
          milestone: 'd3',
          title: 'Check roaming with your network',
          reason: `Confirm the price and data limit for ${countries}, and set a spending cap.`,
          inputs: countries,
        }),
      ];
    case 'undecided':
      if (isRoamingIncluded(simPlan)) return [];
      return [
        createTask('chooseSim', {
          milestone: 'd14',
          title: 'Choose how to get mobile data',
          reason: 'Roaming without a pass can cost a lot. Compare it with an eSIM or a local SIM.',
          inputs: countries,
        }),
      ];
  }
}

export function listMoneyTasks(trip: Trip, context: PlanContext): TaskDraft[] {
  return [...listPaymentTasks(trip, context), ...listSimTasks(trip, context)];
}
