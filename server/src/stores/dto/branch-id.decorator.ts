import { Matches, type ValidationOptions } from 'class-validator';

export const BRANCH_ID_PATTERN = /^[\w.-]{1,100}$/;

export const IsBranchId = (options?: ValidationOptions) =>
  Matches(BRANCH_ID_PATTERN, { ...options, message: "We couldn't find that store." });
