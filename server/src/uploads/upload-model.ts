import {
    type CreationOptional,
    DataTypes,
    type InferAttributes,
    type InferCreationAttributes,
    type Model,
    type Sequelize,
} from 'sequelize';

/** A photo without an order. Creating the order deletes this row and takes over the file. */
export interface Upload extends Model<InferAttributes<Upload>, InferCreationAttributes<Upload>> {
    key: CreationOptional<string>;
    deviceHash: string;
    /** Upright pixel size. Null until the photo is stored. */
    width: number | null;
    height: number | null;
    createdAt: Date;
}

export function defineUploadModel(sequelize: Sequelize) {
    return sequelize.define<Upload>('upload', {
        key: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
        deviceHash: { type: DataTypes.TEXT, allowNull: false },
        width: DataTypes.INTEGER,
        height: DataTypes.INTEGER,
        createdAt: { type: DataTypes.DATE, allowNull: false },
    });
}
