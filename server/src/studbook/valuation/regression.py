"""Deterministic gradient boosting over named columns."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import polars as pl
from numpy.typing import NDArray
from sklearn.ensemble import HistGradientBoostingRegressor
from sklearn.pipeline import Pipeline
from sklearn.preprocessing import FunctionTransformer, QuantileTransformer
from threadpoolctl import ThreadpoolController

# The fits are small, so OpenMP threads gain nothing, and they spin on a busy machine.
_thread_pools = ThreadpoolController()


@dataclass(frozen=True)
class BoostingParameters:
    loss: str
    tree_count: int
    learning_rate: float
    leaf_count: int
    min_leaf_rows: int


@dataclass(frozen=True)
class Regressor:
    pipeline: Pipeline
    feature_names: list[str]

    def predict(self, rows: pl.DataFrame) -> pl.Series:
        with _thread_pools.limit(limits=1):
            return pl.Series(self.pipeline.predict(_build_matrix(rows, self.feature_names)))


def fit_regressor(
    rows: pl.DataFrame,
    feature_names: Sequence[str],
    parameters: BoostingParameters,
    targets: pl.Series,
    weights: pl.Series | None = None,
) -> Regressor:
    known_names = [name for name in feature_names if rows[name].count() > 0]
    boosting = HistGradientBoostingRegressor(
        loss=parameters.loss,
        max_iter=parameters.tree_count,
        learning_rate=parameters.learning_rate,
        max_leaf_nodes=parameters.leaf_count,
        min_samples_leaf=parameters.min_leaf_rows,
        max_features=0.4,
        early_stopping=False,
        random_state=0,
    )
    # Features become whole percentiles, because the estimator's own binning of weighted rows
    # takes ten times as long as the boosting.
    pipeline = Pipeline(
        [
            ("quantiles", QuantileTransformer(n_quantiles=101, subsample=None)),
            ("rounding", FunctionTransformer(np.round, kw_args={"decimals": 2})),
            ("boosting", boosting),
        ]
    )
    with _thread_pools.limit(limits=1):
        pipeline.fit(_build_matrix(rows, known_names), targets, boosting__sample_weight=weights)
    return Regressor(pipeline, known_names)


def _build_matrix(rows: pl.DataFrame, feature_names: list[str]) -> NDArray[np.float64]:
    # Rounding keeps the last bits of a parallel sum from moving a split.
    return rows.select(pl.col(feature_names).cast(pl.Float64).round(6)).to_numpy()
