"""Generator of the invented town of Borgo Serena. Geometry is in metres east and north of its main square."""
