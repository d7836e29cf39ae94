import lead from './en/lead.json';
import patient from './en/patient.json';
import calls from './en/calls.json';
import alerts from './en/alerts.json';
import station from './en/station.json';
import admin from './en/admin.json';
import accounts from './en/accounts.json';
import chat from './en/chat.json';

export default {
  ...lead,
  ...patient,
  ...calls,
  ...alerts,
  ...station,
  ...admin,
  ...accounts,
  ...chat,
  errors: {
    ...lead.errors,
    ...calls.errors,
    ...alerts.errors,
    ...station.errors,
    ...admin.errors,
    ...accounts.errors,
    ...chat.errors,
  },
  validation: {
    ...lead.validation,
    ...calls.validation,
    ...alerts.validation,
    ...station.validation,
    ...admin.validation,
    ...accounts.validation,
    ...chat.validation,
  },
};
