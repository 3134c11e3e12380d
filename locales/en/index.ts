import common from './common.json';
import garden from './garden.json';
import hidden from './hidden.json';
import memories from './memories.json';
import orders from './orders.json';
import permission from './permission.json';
import puzzle from './puzzle.json';
import reminder from './reminder.json';
import settings from './settings.json';
import streak from './streak.json';
import subscription from './subscription.json';
import viewer from './viewer.json';

export const en = {
    common,
    garden,
    hidden,
    memories,
    orders,
    permission,
    puzzle,
    reminder,
    settings,
    streak,
    subscription,
    viewer,
};
