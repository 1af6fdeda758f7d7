import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/contract';
import { CommandError } from './CommandError';
import { startProgram } from './startProgram';

function getRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new CommandError(`Set the environment variable ${name}. See docs/administration.md.`);
  }
  return value;
}

void startProgram(() => {
  const app = initializeApp({
    apiKey: getRequiredVariable('FIREBASE_API_KEY'),
    projectId: getRequiredVariable('FIREBASE_PROJECT_ID'),
  });
  return {
    auth: getAuth(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    email: getRequiredVariable('SUNUP_EMAIL'),
    password: process.env.SUNUP_PASSWORD,
  };
});
