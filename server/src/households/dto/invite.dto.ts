import { ArrayMaxSize, IsArray, IsOptional, IsUUID } from 'class-validator';
import { IsDisplayName } from '../../http/display-name.decorator';

export class InviteDto {
  url!: string;
  expiresAt!: string;
}

export class InvitePreviewDto {
  householdName!: string;
  ownerName!: string | null;
  memberCount!: number;
  isAlreadyMember!: boolean;
}

export class JoinHouseholdDto {
  @IsOptional()
  @IsDisplayName()
  displayName?: string;

  /** People of the joiner's own household whose allergies, diets and dislikes come along. */
  @IsOptional()
  @IsUUID(undefined, { each: true })
  @ArrayMaxSize(100)
  @IsArray()
  personIds?: string[];
}
