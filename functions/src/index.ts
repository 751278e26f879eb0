import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { eraseAccountData } from './eraseAccountData';
