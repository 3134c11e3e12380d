import { DataTypes, type InferAttributes, type Model, type Sequelize } from 'sequelize';

interface Petal extends Model<InferAttributes<Petal>> {
    deviceHash: string;
    localDate: string;
}

export function definePetalModel(sequelize: Sequelize) {
    return sequelize.define<Petal>('petal', {
        deviceHash: { type: DataTypes.TEXT, primaryKey: true },
        // The SQL type name, because DataTypes.DATEONLY parses and reformats each value.
        localDate: { type: 'DATE', primaryKey: true },
    });
}
