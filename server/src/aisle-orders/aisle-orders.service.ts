import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { createNotFoundException } from '../errors/api.exception';
import { ChangePublisher } from '../events/change-publisher';
import { AISLES, type Aisle } from '../foods/food.types';
import { lockHousehold } from '../households/lock-household';
import { Branch } from '../stores/entities/branch.entity';
import type { AisleOrderDto, AisleOrdersDto } from './dto/aisle-order.dto';
import { AisleOrder } from './entities/aisle-order.entity';
import { completeAisleOrder, learnAisleOrder, reorderAisles } from './reorder-aisles';

type Order = Pick<AisleOrder, 'aisles' | 'isManual'>;

const DEFAULT_ORDER: Order = { aisles: [...AISLES], isManual: false };

function toAisleOrderDto({ branchId, aisles, isManual }: AisleOrder): AisleOrderDto {
  return { branchId, aisles: completeAisleOrder(aisles), isManual };
}

@Injectable()
export class AisleOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
  ) {}

  async getOrders(householdId: string): Promise<AisleOrdersDto> {
    const orders = await this.dataSource.manager.findBy(AisleOrder, { householdId });
    return { defaultAisles: DEFAULT_ORDER.aisles, orders: orders.map(toAisleOrderDto) };
  }

  saveOrder(householdId: string, branchId: string, sequence: Aisle[]): Promise<AisleOrderDto> {
    return this.changeOrder(householdId, branchId, ({ aisles }) => ({
      aisles: reorderAisles(aisles, sequence),
      isManual: true,
    }));
  }

  learnOrder(householdId: string, branchId: string, checkedAisles: Aisle[]): Promise<AisleOrderDto> {
    return this.changeOrder(householdId, branchId, order =>
      order.isManual ? order : { aisles: learnAisleOrder(order.aisles, checkedAisles), isManual: false },
    );
  }

  resetOrder(householdId: string, branchId: string): Promise<AisleOrderDto> {
    return this.changeOrder(householdId, branchId, () => DEFAULT_ORDER);
  }

  private changeOrder(householdId: string, branchId: string, change: (order: Order) => Order): Promise<AisleOrderDto> {
    return this.dataSource.transaction(async manager => {
      if (!(await manager.existsBy(Branch, { id: branchId }))) {
        throw createNotFoundException("We couldn't find that store.");
      }
      await lockHousehold(manager, householdId);
      const storedOrder = await manager.findOneBy(AisleOrder, { householdId, branchId });
      const order = { householdId, branchId, ...change(storedOrder ? toAisleOrderDto(storedOrder) : DEFAULT_ORDER) };
      await manager.upsert(AisleOrder, order, ['householdId', 'branchId']);
      await this.changePublisher.publish(manager, { householdId }, 'stores');
      return toAisleOrderDto(order);
    });
  }
}
